import { formatMoney } from "@domain/values/money";
import { escape } from "es-toolkit";
import type { RecordRow } from "./rows";

/** Returns an SVG receipt for `row` from an invented shop. */
export function drawReceipt({ brand, name, quantity, cost }: RecordRow, orderNumber: number): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 760" font-family="monospace" font-size="22" fill="#22262E">
    <rect width="600" height="760" fill="#F6F4EC"/>
    <text x="300" y="110" font-size="38" font-weight="bold" text-anchor="middle">SAMPLE SPEED SHOP</text>
    <text x="300" y="156" text-anchor="middle">Order ${orderNumber}</text>
    <path d="M50 210H550M50 440H550" stroke="#22262E" stroke-dasharray="8 6"/>
    <text x="50" y="280" font-weight="bold">${escape(brand ?? "")}</text>
    <text x="50" y="320">${escape(name)}</text>
    <text x="50" y="380">Qty ${quantity ?? 1}</text>
    <text x="50" y="510" font-size="32" font-weight="bold">TOTAL</text>
    <text x="550" y="510" font-size="32" font-weight="bold" text-anchor="end">${formatMoney(cost ?? 0)}</text>
    <text x="300" y="670" text-anchor="middle">Keep this receipt for the warranty</text>
  </svg>`);
}
