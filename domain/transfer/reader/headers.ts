import { mapValues } from "es-toolkit";
import { squash } from "../../values/text";
import { FIELDS, type Field } from "../fields";

/** Each field's header names, preferred first. A name listed under two fields is decided by the column's cells. */
const HEADER_NAMES: Record<Field, string> = {
  name: `part name, name, item name, product name, mod name, part, parts, item, items, mod, mods, modification,
    modifications, upgrade, upgrades, product, component, part mod, mod part, part description, item description,
    product description, description, desc, title, what, accessory, work, work done, service, teil, artikel,
    bezeichnung, beschreibung, pièce, désignation, pieza, descripción, onderdeel`,
  brand: `brand, brand name, part brand, manufacturer, mfr, mfg, maker, make, company, marke, hersteller, marque,
    marca, merk`,
  part_number: `part number, part no, part num, part nr, pn, mpn, mfr part number, mfg part number,
    manufacturer part number, oem part number, oem number, model number, sku, item number, product code,
    teilenummer, artikelnummer, référence, referencia, part`,
  category: `category, part category, system, section, area, group, part type, type, kategorie, catégorie, categoría`,
  status: `status, install status, state, progress, installed, fitted, done, complete, completed, statut, estado`,
  quantity: `quantity, qty, part quantity, count, pcs, units, menge, anzahl, quantité, cantidad, aantal`,
  cost: `actual cost, actual price, cost actual, price actual, actual, price paid, amount paid, paid, total cost,
    total price, line total, total, extended price, ext price, subtotal, purchase price, final price, part cost,
    parts cost, part price, cost, costs, price, spent, amount, parts, preis, kosten, betrag, prix, coût, precio, prijs`,
  unit_cost: `cost each, price each, cost ea, price ea, unit cost, unit price, cost per unit, price per unit, each,
    einzelpreis, stückpreis`,
  date: `date installed, install date, installation date, installed on, installed date, date fitted, installed, fitted,
    date completed, completed, date, when, service date, purchase date, date purchased, purchased, date bought, bought,
    order date, date ordered, ordered, date added, date created, datum, einbaudatum, fecha`,
  removed_on: `date removed, removed on, removal date, removed`,
  earlier_periods: `earlier periods`,
  notes: `private notes, notes, note, comments, comment, remarks, details, memo, notizen, bemerkung, remarques, notas,
    description`,
  public_notes: `public notes`,
  catalog_id: `catalog id`,
};

const HEADER_KEYS = mapValues(HEADER_NAMES, (names) => names.split(",").map(squash));

/** An amount that was not paid for the part must never become its cost. */
const ESTIMATE =
  /\b(?:est|estimated?|budget(?:ed)?|quoted?|expected|projected|planned|target|msrp|retail|list)\b/i;
const PER_UNIT = /\b(?:each|ea|unit)\b/i;
const UNIT = /[([].*[)\]]|\b(?:in )?(?:usd|eur|gbp|cad|aud)\b/gi;

/** "Cost (USD)" also reads as "Cost", and "Brand / Maker" as either name. */
function listHeaderKeys(header: string): string[] {
  if (/^[$€£]$/.test(header)) return ["cost"];
  const text = header.replace("#", " number").replaceAll("_", " ");
  return [text, ...text.replace(UNIT, "").split(/[/&]/)].map(squash);
}

/** Returns how well `header` names `field`: 0 is best, and Infinity is not at all. */
export function rankHeader(header: string, field: Field): number {
  const isPerUnit = PER_UNIT.test(header);
  if (ESTIMATE.test(header) || (isPerUnit && field === "cost")) return Infinity;
  const fieldKeys =
    isPerUnit && field === "unit_cost" ? [...HEADER_KEYS.unit_cost, ...HEADER_KEYS.cost] : HEADER_KEYS[field];
  const keys = listHeaderKeys(header);
  const rank = fieldKeys.findIndex((key) => keys.includes(key));
  return rank === -1 ? Infinity : rank;
}

const ALL_HEADER_KEYS = new Set(Object.values(HEADER_KEYS).flat());

export function isKnownHeader(cell: string): boolean {
  return listHeaderKeys(cell).some((key) => ALL_HEADER_KEYS.has(key));
}

export function listHeaderFields(header: string): Field[] {
  return FIELDS.filter((field) => rankHeader(header, field) < Infinity);
}
