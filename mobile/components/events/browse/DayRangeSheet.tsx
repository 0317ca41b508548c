import { dayRangeSchema, formatDayRange, getDayRangePresets, type DayRange } from "@domain/events/filter";
import { addDays, today } from "@domain/values/days";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Layout";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { DateField } from "../../ui/form/DateField";
import { useForm } from "../../ui/form/useForm";

interface Props {
  days: DayRange | null;
  onSelect(days: DayRange | null): void;
  onClose(): void;
}

export function DayRangeSheet({ days, onSelect, onClose }: Props): ReactElement {
  const form = useForm(dayRangeSchema, days ?? { from_day: today(), to_day: addDays(today(), 7) });
  return (
    <Sheet
      title="When"
      footer={<Button label="Show these dates" onPress={form.submit(onSelect)} />}
      onClose={onClose}
    >
      <Menu>
        <MenuRow label="Any date" onPress={() => onSelect(null)} />
        {getDayRangePresets(today()).map((preset) => (
          <MenuRow key={preset.label} label={preset.label} onPress={() => onSelect(preset.days)}>
            <Text variant="detail" tone="text2">
              {formatDayRange(preset.days)}
            </Text>
          </MenuRow>
        ))}
      </Menu>
      <Row gap={8} align="flex-start">
        <DateField control={form.control} name="from_day" label="First day" grow />
        <DateField control={form.control} name="to_day" label="Last day" grow />
      </Row>
    </Sheet>
  );
}
