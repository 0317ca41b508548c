import { GUTTER } from "@constants/layout";
import { parseSearchTerms } from "@domain/discovery/search";
import { goBack } from "@utils/navigation";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";
import { IconButton } from "../ui/Button";
import { SearchBox } from "../ui/InputBox";
import { Column, Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { SEARCH_LABEL, SEARCH_PLACEHOLDER } from "./FeedControls";
import { SearchHints } from "./SearchHints";
import { SearchResults } from "./SearchResults";

const DEBOUNCE_MS = 200;

export function SearchScreen(): ReactElement {
  const [inputText, setInputText] = useState("");
  const [searchText] = useDebounce(inputText, DEBOUNCE_MS);
  return (
    <Screen>
      <Row gap={10} style={{ paddingHorizontal: GUTTER, paddingVertical: 10 }}>
        <IconButton icon="chevron-left" label="Back" onPress={goBack} />
        <Column grow>
          <SearchBox
            autoFocus
            aria-label={SEARCH_LABEL}
            placeholder={SEARCH_PLACEHOLDER}
            value={inputText}
            onChangeText={setInputText}
          />
        </Column>
      </Row>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {parseSearchTerms(searchText).length > 0 ? (
          <SearchResults searchText={searchText} />
        ) : (
          <SearchHints onSelect={setInputText} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
