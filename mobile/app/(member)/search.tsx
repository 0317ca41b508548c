import { SEARCH_PLACEHOLDER } from "@components/discovery/FeedControls";
import { SearchHints } from "@components/discovery/SearchHints";
import { SearchResults } from "@components/discovery/SearchResults";
import { IconButton } from "@components/ui/Button";
import { SearchBox } from "@components/ui/InputBox";
import { Column, Row } from "@components/ui/Layout";
import { Screen } from "@components/ui/Screen";
import { GUTTER } from "@constants/layout";
import { parseSearchTerms } from "@domain/discovery/search";
import { goBack } from "@utils/navigation";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 200;

export default function SearchRoute(): ReactElement {
  const [inputText, setInputText] = useState("");
  const [searchText] = useDebounce(inputText, DEBOUNCE_MS);
  return (
    <Screen>
      <Row gap={10} style={{ paddingHorizontal: GUTTER, paddingVertical: 10 }}>
        <IconButton icon="chevron-left" label="Back" onPress={goBack} />
        <Column grow>
          <SearchBox
            autoFocus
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
