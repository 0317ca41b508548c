import { RADIUS, TAP_SIZE } from "@constants/layout";
import { REPORT_TARGET_STYLES } from "@constants/reports";
import { themedStyles } from "@context/theme";
import {
  getReportedVersions,
  getTargetRoute,
  REPORT_REASON_LABELS,
  type Report,
  type ReportGroup,
} from "@domain/safety/report";
import { useAction } from "@lib/data/useAction";
import { dismissReports } from "@lib/moderation/reportQueue";
import { capitalize, compact, countBy, uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Age } from "../../ui/Age";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon, IconTile } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Photo } from "../../ui/Photo";
import { Tag } from "../../ui/Tag";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import type { EnforcementAction } from "./EnforcementSheet";

interface Props {
  group: ReportGroup;
  onEnforce(action: EnforcementAction): void;
}

/** Names the target, and opens it as it is now. */
function TargetLink({ report }: { report: Report }): ReactElement {
  const { icon, noun } = REPORT_TARGET_STYLES[report.target.type];
  return (
    <Tap role="link" style={useStyles().link} onPress={() => router.push(getTargetRoute(report))}>
      <IconTile name={icon} hue="neutral" />
      <Column grow gap={2}>
        <Text variant="detailStrong" tone="text2" numberOfLines={1}>
          {report.target.type === "profile" ? "Profile" : `${capitalize(noun)} by @${report.owner_handle}`}
        </Text>
        <Text variant="strong">{report.target.type === "comment" ? `On ${report.title}` : report.title}</Text>
      </Column>
      <Row gap={2}>
        <Age instant={report.created_at} />
        <Icon name="chevron-right" tone="text3" />
      </Row>
    </Tap>
  );
}

/** The target's content at the time of `report`. */
function ContentSnapshot({ report, showTitle }: { report: Report; showTitle: boolean }): ReactElement | null {
  const styles = useStyles();
  const { title, text, photo_urls } = report;
  if (!showTitle && text === null && photo_urls.length === 0) return null;
  return (
    <Column gap={10} style={styles.snapshot}>
      {showTitle && <Text variant="strong">{title}</Text>}
      {photo_urls.length > 0 && (
        <Row wrap gap={6}>
          {photo_urls.map((url) => (
            <Photo key={url} url={url} accessibilityLabel="Reported photo" style={styles.photo} />
          ))}
        </Row>
      )}
      {text !== null && <Text selectable>{text}</Text>}
    </Column>
  );
}

function ReportReasons({ reports }: { reports: Report[] }): ReactElement {
  const countsByLabel = countBy(reports, ({ reason }) => REPORT_REASON_LABELS[reason]);
  return (
    <Column gap={6}>
      <Row wrap gap={6}>
        {Object.entries(countsByLabel).map(([label, count]) => (
          <Tag key={label} hue="amber" icon="flag" label={count > 1 ? `${label} × ${count}` : label} />
        ))}
      </Row>
      {uniq(compact(reports.map(({ note }) => note))).map((note) => (
        <Text key={note} variant="detail" tone="text2">{`“${note}”`}</Text>
      ))}
    </Column>
  );
}

function ReportActions({ group, onEnforce }: Props): ReactElement {
  const dismissal = useAction(() => dismissReports(group));
  const buttonProps = { size: "small", disabled: dismissal.isPending, style: useStyles().button } as const;
  return (
    <Row wrap>
      <Button
        {...buttonProps}
        kind="secondary"
        label="Dismiss"
        busy={dismissal.isPending}
        onPress={() => dismissal.mutate()}
      />
      <Button {...buttonProps} kind="danger" label="Remove" onPress={() => onEnforce("remove")} />
      <Button {...buttonProps} kind="danger" label="Suspend" onPress={() => onEnforce("suspend")} />
    </Row>
  );
}

export function ReportCard({ group, onEnforce }: Props): ReactElement {
  const label = `Reported ${REPORT_TARGET_STYLES[group.target.type].noun} of @${group.owner_handle}`;
  return (
    <Card role="group" aria-label={label} gap={10}>
      <TargetLink report={group} />
      {getReportedVersions(group).map((report) => (
        <ContentSnapshot key={report.id} report={report} showTitle={report.title !== group.title} />
      ))}
      <ReportReasons reports={group.reports} />
      <ReportActions group={group} onEnforce={onEnforce} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: TAP_SIZE },
  snapshot: { padding: 12, borderRadius: RADIUS.field, backgroundColor: colors.canvas },
  photo: { width: 96, height: 64, borderRadius: RADIUS.tag },
  button: { flexGrow: 1, paddingHorizontal: 6 },
}));
