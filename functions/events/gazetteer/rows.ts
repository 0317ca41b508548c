import type { Place } from "@domain/events/place";
import type { StateCode } from "@domain/events/states";

const SEPARATOR = "|";

/** The contents of a gazetteer file. A row is "name|state|lat|lng|index into timezones", then any ZIP code. */
export interface GazetteerFile {
  timezones: string[];
  rows: string[];
}

export function encodePlaces(places: Place[]): GazetteerFile {
  const timezones = [...new Set(places.map(({ timezone }) => timezone))];
  const rows = places.map(({ name, state, lat, lng, timezone, zip_code }) => {
    const columns = [name, state, lat.toFixed(4), lng.toFixed(4), timezones.indexOf(timezone)];
    return (zip_code ? [...columns, zip_code] : columns).join(SEPARATOR);
  });
  return { timezones, rows };
}

export function decodePlaces({ timezones, rows }: GazetteerFile): Place[] {
  return rows.map((row) => {
    const [name, state, lat, lng, timezoneIndex, zip_code] = row.split(SEPARATOR);
    const timezone = timezones[Number(timezoneIndex)];
    if (!name || !timezone)
      throw new Error(`Gazetteer row "${row}" lacks a name or a valid time zone index.`);
    const place = { name, state: state as StateCode, lat: Number(lat), lng: Number(lng), timezone };
    return zip_code ? { ...place, zip_code } : place;
  });
}
