import { useAction } from "@lib/data/useAction";
import { openURL } from "expo-linking";
import { Fragment, type ReactElement } from "react";
import { Menu, MenuRow } from "../ui/MenuRow";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

const CREDITS = [
  {
    category: "Places",
    icon: "map-marker-outline",
    name: "GeoNames",
    detail: "US towns and ZIP codes, adapted for the place search",
    url: "https://www.geonames.org",
    license: { name: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" },
  },
  {
    category: "Type",
    icon: "format-font",
    name: "Barlow",
    detail: "Copyright 2017 The Barlow Project Authors",
    url: "https://github.com/jpt/barlow",
    license: { name: "SIL Open Font License 1.1", url: "https://openfontlicense.org" },
  },
  {
    category: "Icons",
    icon: "shape-outline",
    name: "Material Design Icons",
    detail: "By the Pictogrammers community",
    url: "https://pictogrammers.com/library/mdi/",
    license: { name: "Apache License 2.0", url: "https://www.apache.org/licenses/LICENSE-2.0" },
  },
] as const;

export function CreditsScreen(): ReactElement {
  const openLink = useAction(openURL);
  return (
    <ScrollScreen title="Credits">
      <Text variant="lead" tone="text2">
        {"Like any good build, this one runs on other people's parts. Brand names belong to their owners."}
      </Text>
      {CREDITS.map(({ category, icon, name, detail, url, license }) => (
        <Fragment key={name}>
          <SectionTitle minor title={category} />
          <Menu>
            <MenuRow
              icon={icon}
              iconTone="blue"
              label={name}
              detail={detail}
              onPress={() => openLink.mutate(url)}
            />
            <MenuRow icon="scale-balance" label={license.name} onPress={() => openLink.mutate(license.url)} />
          </Menu>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
