import { compact, memoize } from "es-toolkit";
import type { Category } from "../../catalog/categories";
import { inferCategory } from "../../catalog/inferCategory";
import { getFallbackCategory, isStatusHeading, listCategories } from "./headings";
import { getRowLabel, type MappedRow } from "./mappedRows";
import { inferState } from "./statuses";

/** A row with what it inherits from the headings above it. */
export interface PartRow extends MappedRow {
  category: Category | null;
  status: string;
}

interface Section {
  heading: string;
  status: string;
  rows: MappedRow[];
}

/** A section has no end marker, so a longer one is checked against the names in it. */
const MAX_TRUSTED_SECTION_SIZE = 25;
const MIN_AGREEMENT = 0.25;

/**
 * A status heading without parts of its own ("Wishlist", then "Engine") covers the sections after it. One with
 * parts may or may not. If it is private, those sections stay private, under a status value of their own.
 */
function getInheritedStatus(statusSection: Section | undefined): string {
  if (!statusSection) return "";
  const { status, rows } = statusSection;
  if (rows.length === 0) return status;
  const state = inferState(status);
  return state === "planned" || state === "ordered" ? `Below “${status}”` : "";
}

function splitSections(rows: MappedRow[]): Section[] {
  let section: Section = { heading: "", status: "", rows: [] };
  const sections = [section];
  let statusSection: Section | undefined;
  for (const row of rows) {
    if (row.skipReason === null) section.rows.push(row);
    if (row.skipReason !== "heading" && row.skipReason !== "subtotal") continue;
    const heading = row.skipReason === "heading" ? getRowLabel(row).replace(/:$/, "") : "";
    const isStatus = isStatusHeading(heading);
    section = { heading, status: isStatus ? heading : getInheritedStatus(statusSection), rows: [] };
    sections.push(section);
    if (isStatus) statusSection = section;
  }
  return sections;
}

function listHeadingCategories(heading: string, nameCategories: Category[]): Category[] {
  const categories = listCategories(heading);
  const agreeingCount = nameCategories.filter((category) => categories.includes(category)).length;
  const isTrusted =
    nameCategories.length <= MAX_TRUSTED_SECTION_SIZE ||
    agreeingCount >= nameCategories.length * MIN_AGREEMENT;
  return isTrusted ? categories : [];
}

/** Returns the rows that are parts. A category comes from the row's own cell, else its heading, else its name. */
export function listPartRows(rows: MappedRow[]): PartRow[] {
  const listCellCategories = memoize(listCategories);
  return splitSections(rows).flatMap((section) => {
    const nameCategories = section.rows.map(({ texts }) => inferCategory(texts.name));
    const headingCategories = listHeadingCategories(section.heading, compact(nameCategories));
    return section.rows.map((row, index) => {
      const cellCategories = listCellCategories(row.texts.category);
      const stated = cellCategories.length > 0 ? cellCategories : headingCategories;
      const inferred = nameCategories[index] ?? getFallbackCategory(row.texts.category || section.heading);
      const category = stated.find((candidate) => candidate === inferred) ?? stated[0] ?? inferred;
      return { ...row, category, status: row.texts.status || section.status };
    });
  });
}
