import { ResponseError, type SeedClient } from "./api-client";

export const DEMO_PASSWORD = "mantel-demo";
export const DEMO_ADMINISTRATOR = "maya";
export const DEMO_MEMBERS = ["jonah", "ada"];

export async function seedAccounts(administrator: SeedClient): Promise<void> {
  for (const username of DEMO_MEMBERS) {
    try {
      await administrator.sendRequest("POST", "/api/admin/users", {
        username,
        password: DEMO_PASSWORD,
        isAdmin: false,
      });
    } catch (error) {
      const isAlreadyCreated = error instanceof ResponseError && error.status === 409;
      if (!isAlreadyCreated) throw error;
    }
  }
}
