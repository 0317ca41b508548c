import { hasDecodingError } from "@domain/tables/encoding";
import { SaxesParser } from "saxes";
import { InputError } from "../command";
import { parseFeedRow, type FeedRow } from "./feedRow";

/** Brand names by Auto Care brand code. */
export type BrandNames = ReadonlyMap<string, string>;

/** In order of preference. */
const DESCRIPTION_CODES = ["DES", "EXT", "LAB", "DEF", "SHO", "INV"];
const PRODUCT_PAGE_ASSET_TYPE = "PAG";

interface XmlElement {
  name: string;
  line: number;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Yields each <Item> as a tree, holding only the items of the current chunk in memory. */
function* readItems(textChunks: Iterable<string>): Generator<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const completedItems: XmlElement[] = [];
  const appendText = (text: string): void => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  };

  parser.on("opentag", (tag) => {
    const name = tag.name.replace(/^.*:/, "");
    if (openElements.length === 0 && name !== "Item") return;
    const element = { name, line: parser.line, attributes: tag.attributes, text: "", children: [] };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on("closetag", () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) completedItems.push(element);
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("error", (error) => {
    throw new InputError(`malformed XML at ${error.message}`);
  });

  for (const chunk of textChunks) {
    parser.write(chunk);
    yield* completedItems.splice(0);
  }
  parser.close();
}

function isDeleted(element: XmlElement): boolean {
  return element.attributes.MaintenanceType === "D";
}

function isEnglish({ attributes: { LanguageCode = "EN" } }: XmlElement): boolean {
  return LanguageCode.toUpperCase().startsWith("EN");
}

function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name && !isDeleted(child));
}

/** Direct children only: interchanges and kit components have their own <PartNumber> and <BrandLabel>. */
function getChildText(parent: XmlElement, name: string): string {
  return listChildren(parent, name)[0]?.text.trim() ?? "";
}

function findDescription(item: XmlElement): string | undefined {
  const descriptions = listChildren(item, "Descriptions")
    .flatMap((group) => listChildren(group, "Description"))
    .filter((description) => isEnglish(description) && description.text.trim() !== "");
  const [best] = DESCRIPTION_CODES.flatMap((code) =>
    descriptions.filter(({ attributes }) => attributes.DescriptionCode === code),
  );
  return best?.text;
}

function findProductUrl(item: XmlElement): string {
  const pages = listChildren(item, "DigitalAssets")
    .flatMap((group) => listChildren(group, "DigitalFileInformation"))
    .filter((asset) => getChildText(asset, "AssetType") === PRODUCT_PAGE_ASSET_TYPE);
  const page = pages.find(isEnglish) ?? pages[0];
  return page ? getChildText(page, "URI") : "";
}

function parseItem(item: XmlElement, brandNames: BrandNames): FeedRow {
  const { line } = item;
  const partNumber = getChildText(item, "PartNumber");
  // PIES 8.0 renamed BrandAAIAID to BrandID.
  const brandCode = getChildText(item, "BrandAAIAID") || getChildText(item, "BrandID");
  const brand = getChildText(item, "BrandLabel") || brandNames.get(brandCode.toUpperCase());
  const name = findDescription(item);

  if (isDeleted(item)) return { line, error: `item ${partNumber} is marked as deleted` };
  if (!name) return { line, error: `item ${partNumber} has no English description` };
  if (!brand)
    return { line, error: `item ${partNumber} has no BrandLabel. Pass --brand ${brandCode || "CODE"}=Name` };
  if (hasDecodingError(brand + name))
    return { line, error: `item ${partNumber} is not UTF-8. Save the file as UTF-8` };
  return parseFeedRow(line, {
    brand,
    name,
    category: "",
    part_number: partNumber,
    url: findProductUrl(item),
  });
}

/** Streams an Auto Care PIES file, version 6.7 to 8.0. */
export function* readPies(textChunks: Iterable<string>, brandNames: BrandNames): Generator<FeedRow> {
  for (const item of readItems(textChunks)) yield parseItem(item, brandNames);
}
