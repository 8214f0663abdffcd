export const ENTITLEMENT_SCHEMA: string[] = [];
