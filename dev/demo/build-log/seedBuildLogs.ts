import { getOneOffFields, getPartFields, type PartFields } from "@domain/build-log/createRecord";
import { createHistory, type RecordHistory } from "@domain/build-log/periods";
import type { RecordCost } from "@domain/build-log/record";
import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { dayOf, type Day } from "@domain/values/days";
import { recountVehicle } from "@functions/build-log/recount";
import { docAt } from "@functions/shared/firestore";
import { chunk, pick, range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "../Demo";
import { readStarterPart } from "../catalog/starterCatalog";
import { VEHICLES, type DemoVehicle } from "../vehicles";
import { drawReceipt } from "./drawReceipt";
import { readMilestoneRows, readRecordRows, type MilestoneRow, type RecordRow } from "./rows";

/** The age of a planned or ordered record. */
const UNFITTED_AGE_DAYS = 5;
const FIRST_ORDER_NUMBER = 48_210;

function getPastDay(demo: Demo, ageDays: number): Day {
  return dayOf(new Date(demo.daysAgo(ageDays)));
}

/** An entry that predates its vehicle was logged on the day that the vehicle was added. */
function getLoggedAt(demo: Demo, vehicle: DemoVehicle, ageDays: number | null | undefined): Timestamp {
  return Timestamp.fromMillis(demo.daysAgo(Math.min(ageDays ?? Infinity, vehicle.addedDaysAgo)));
}

/** Returns the lifecycle fields for a `history` cell, and the age in days of each of its steps. */
function parseHistory(demo: Demo, cell: string): { history: RecordHistory; ages: (number | null)[] } {
  if (cell === "planned" || cell === "ordered")
    return { history: createHistory(cell, []), ages: [UNFITTED_AGE_DAYS] };
  const ages = cell.split(" ").map((age) => (age === "?" ? null : Number(age)));
  const days = ages.map((age) => (age === null ? null : getPastDay(demo, age)));
  const periods = chunk(days, 2).map(([installed_on = null, removed_on = null]) => ({
    installed_on,
    removed_on,
  }));
  return { history: createHistory(days.length % 2 === 1 ? "installed" : "removed", periods), ages };
}

async function readPartFields({ brand, name, one_off_category }: RecordRow): Promise<PartFields> {
  return one_off_category
    ? getOneOffFields({ brand, name, category: one_off_category, part_number: null })
    : getPartFields(await readStarterPart(brand ?? "", name));
}

async function seedRecord(demo: Demo, vehicle: DemoVehicle, row: RecordRow, index: number): Promise<void> {
  const id = `record-${index}`;
  const { history, ages } = parseHistory(demo, row.history);
  await docAt(paths.record(vehicle.id, id)).create({
    id,
    vehicle_id: vehicle.id,
    ...(await readPartFields(row)),
    ...history,
    quantity: row.quantity ?? 1,
    notes: row.notes,
    photo_urls: await Promise.all(
      range(row.photo_count ?? 0).map((offset) => demo.photos.storeEntryPhoto(vehicle, index + offset)),
    ),
    created_at: getLoggedAt(demo, vehicle, ages[0]),
    state_changed_at: getLoggedAt(demo, vehicle, ages.at(-1)),
  });

  const cost: RecordCost = {
    id,
    state: history.state,
    cost_cents: row.cost,
    receipt_url: null,
    private_note: null,
  };
  if (row.has_receipt) {
    const orderNumber = FIRST_ORDER_NUMBER + index;
    cost.receipt_url = await demo.photos.storeImage(
      photoDirectories.receipt(vehicle.owner_id, vehicle.id),
      drawReceipt(row, orderNumber),
    );
    cost.private_note = `Order ${orderNumber}, with a two-year warranty.`;
  }
  await docAt(paths.cost(vehicle.id, id)).create(cost);
}

async function seedMilestone(
  demo: Demo,
  vehicle: DemoVehicle,
  row: MilestoneRow,
  index: number,
): Promise<void> {
  const id = `milestone-${index}`;
  await docAt(paths.milestone(vehicle.id, id)).create({
    id,
    ...pick(row, ["vehicle_id", "title", "type", "odometer", "note", "power_hp", "torque_lbft", "time_kind"]),
    happened_on: getPastDay(demo, row.days_ago),
    time_ms: row.time,
    photo_url: row.has_photo ? await demo.photos.storeEntryPhoto(vehicle, index + 1) : null,
    created_at: getLoggedAt(demo, vehicle, row.days_ago),
  });
}

/** Seeds the model-written logs in the CSV files, and recounts each vehicle, including earlier steps' records. */
export async function seedBuildLogs(demo: Demo): Promise<void> {
  const recordRows = readRecordRows();
  const milestoneRows = readMilestoneRows();
  for (const vehicle of VEHICLES) {
    const belongsToVehicle = (row: RecordRow | MilestoneRow): boolean => row.vehicle_id === vehicle.id;
    await Promise.all([
      ...recordRows.filter(belongsToVehicle).map((row, index) => seedRecord(demo, vehicle, row, index)),
      ...milestoneRows.filter(belongsToVehicle).map((row, index) => seedMilestone(demo, vehicle, row, index)),
    ]);
    await recountVehicle(vehicle.id);
  }
}
