import { IMPORT_LIMITS } from "@domain/transfer/limits";
import { parseSourceText } from "@domain/transfer/reader/parseSource";
import type { Source } from "@domain/transfer/reader/source";
import { formatCount } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { describeProblem } from "@lib/data/problems";
import { pickSource } from "@lib/transfer/pickSource";
import { useMutation } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatVehicleLabel } from "../../catalog/formatVehicleLabel";
import { Button } from "../../ui/Button";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { Problem } from "../../ui/Notice";
import { PushedHeader } from "../../ui/Screen";
import { FormScreen } from "../../ui/form/FormScreen";
import { TextField } from "../../ui/form/TextField";
import type { Form } from "../../ui/form/useForm";

const EXAMPLE_LIST = `Suspension:
- BC Racing BR coilovers - $1,195
- Whiteline rear sway bar ($245)

Wheels:
- 4x Enkei RPF1 17x9 +35`;

const SPINNER_RENDER_MS = 50;

const LIMITS_TEXT = `up to ${formatCount(IMPORT_LIMITS.rows)} parts and ${IMPORT_LIMITS.bytes / 1024 ** 2} MB`;

interface Props {
  vehicle: Vehicle;
  form: Form<{ source: string }, { source: string }>;
  onRead(source: Source): void;
}

export function SourceStep({ vehicle, form, onRead }: Props): ReactElement {
  const picker = useMutation({ mutationFn: pickSource, onSuccess: (source) => source && onRead(source) });
  // Parsing takes too long for the schema, which runs on each keystroke after the first submit.
  const previewText = form.submit(async ({ source: text }) => {
    // Lets the button's native spinner appear before parsing blocks the JavaScript thread.
    await delay(SPINNER_RENDER_MS);
    const source = parseSourceText(text);
    if ("problem" in source) form.setError("source", { message: source.problem });
    else onRead(source.value);
  });
  return (
    <FormScreen
      header={<PushedHeader closes title="Import parts" subtitle={`to ${formatVehicleLabel(vehicle)}`} />}
      problem={form.problem}
      footer={<Button label="Preview" busy={form.saving || picker.isPending} onPress={previewText} />}
    >
      <Menu>
        <MenuRow
          icon="file-delimited-outline"
          iconTone="blue"
          label="Choose a file"
          detail={`CSV or text, ${LIMITS_TEXT}`}
          disabled={picker.isPending}
          onPress={() => picker.mutate()}
        />
      </Menu>
      <Problem message={picker.error && describeProblem(picker.error)} />
      <TextField
        control={form.control}
        name="source"
        label="Or paste a list"
        hint="Spreadsheet cells, a forum post or a signature. You'll check everything before it's added."
        placeholder={EXAMPLE_LIST}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
    </FormScreen>
  );
}

// A fixed height makes a long paste scroll inside the field.
const styles = StyleSheet.create({ input: { height: 240 } });
