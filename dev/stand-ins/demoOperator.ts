import type { Operator } from "@context/services";

export const DEMO_OPERATOR: Operator = { name: "Demo Garage Co.", email: "support@wrenchfolio.test" };
