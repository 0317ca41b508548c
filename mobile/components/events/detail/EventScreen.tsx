import { GUTTER, RADIUS } from "@constants/layout";
import { getEventPhase, isClosed } from "@domain/events/event";
import type { Loadable } from "@lib/data/loadable";
import { isParticipant, type EventDetail } from "@lib/events/eventDetail";
import { useNow } from "@utils/useNow";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Column } from "../../ui/Layout";
import { ConnectionBanner } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Bone, Skeleton } from "../../ui/Skeleton";
import { AttendanceCard } from "./AttendanceCard";
import { EventActionBar } from "./EventActionBar";
import { EventHero, EventTopBar, HERO_SCROLL_DISTANCE } from "./EventHero";
import { EventSummary } from "./EventSummary";
import { HostMenu } from "./HostMenu";
import { PlanningMenu } from "./PlanningMenu";

export function EventScreen({
  detail,
  source,
}: {
  detail: EventDetail;
  source: Loadable<unknown>;
}): ReactElement {
  const { event, role } = detail;
  const now = useNow();
  const phase = getEventPhase(event, now);
  const [isPastHero, setIsPastHero] = useState(false);
  return (
    <Screen bleed>
      <EventTopBar event={event} isOpaque={isPastHero} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsPastHero(nativeEvent.contentOffset.y > HERO_SCROLL_DISTANCE)}
      >
        <EventHero event={event} />
        <Column gap={16} style={styles.content}>
          <ConnectionBanner source={source} />
          <EventSummary detail={detail} now={now} />
          <AttendanceCard detail={detail} phase={phase} />
          {phase === "upcoming" && <PlanningMenu event={event} hasReminder={isParticipant(role)} />}
          {role === "host" && !isClosed(phase) && <HostMenu event={event} />}
        </Column>
      </ScrollView>
      <EventActionBar detail={detail} phase={phase} />
    </Screen>
  );
}

export function EventScreenSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height={150} radius={RADIUS.card} />
      <Bone width="40%" height={22} />
      <Bone width="85%" height={32} />
      <Bone width="60%" height={40} />
      <Bone width="65%" height={40} />
      <Bone height={130} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER } });
