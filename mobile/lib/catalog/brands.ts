import { buildBrandSearchKey, type Brand } from "@domain/catalog/brand";
import { listBrandLookupKeys } from "@domain/catalog/brandInText";
import { paths } from "@domain/store/paths";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { partition } from "es-toolkit";
import { query, where } from "firebase/firestore";
import { useDebounce } from "use-debounce";
import { collectionAt, mapPage, readAll, readPage, type Page } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { CATALOG_KEY } from "./cache";
import { SEARCH_DEBOUNCE_MS } from "./usePartSearch";

/** Alphabetical, except that within a page the names that start with `searchKey` come first. */
async function readBrands(searchKey: string): Promise<Page<Brand>> {
  const filters = searchKey ? [where("keys", "array-contains", searchKey)] : [];
  const page = await readPage<Brand>(query(collectionAt(paths.brands), ...filters));
  return mapPage(page, (brands) => partition(brands, ({ id }) => id.startsWith(searchKey)).flat());
}

/** The brands with a word that starts with `text`, or all brands if it is blank. */
export function useBrands(text: string): Paged<Brand> {
  const [searchKey] = useDebounce(buildBrandSearchKey(text), SEARCH_DEBOUNCE_MS);
  return usePages([CATALOG_KEY, "brands", searchKey], () => readBrands(searchKey));
}

export function useBrandSuggestions(text: string): string[] {
  const [searchKey] = useDebounce(buildBrandSearchKey(text), SEARCH_DEBOUNCE_MS);
  const { data = [] } = useQuery({
    queryKey: [CATALOG_KEY, "brand-suggestions", searchKey],
    queryFn: async () => (searchKey ? (await readBrands(searchKey)).items.map(({ name }) => name) : []),
    placeholderData: keepPreviousData,
  });
  return data;
}

/** The candidates for `findBrandInText`. */
export async function readCandidateBrands(text: string): Promise<Brand[]> {
  const keys = listBrandLookupKeys(text);
  if (keys.length === 0) return [];
  return readAll<Brand>(query(collectionAt(paths.brands), where("keys", "array-contains-any", keys)));
}
