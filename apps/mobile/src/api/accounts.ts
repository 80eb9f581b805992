import type * as Accounts from "@mantel/contract/accounts";
import {
  deviceCodeSchema,
  deviceCodeStatusSchema,
  loginResponseSchema,
  serverInfoSchema,
  userSchema,
} from "@mantel/contract/accounts";
import {
  proofResponseSchema,
  serverAddressesSchema,
  type ProofRequest,
  type ServerAddresses,
} from "@mantel/contract/addresses";
import { managementLinkSchema, type ManagementPage } from "@mantel/contract/management";
import { ANY_BODY, type Endpoint } from "./endpoint";

export function getServerInfo(): Endpoint<Accounts.ServerInfo> {
  return { method: "GET", path: "/api/info", schema: serverInfoSchema };
}

export function getServerAddresses(): Endpoint<ServerAddresses> {
  return { method: "GET", path: "/api/addresses", schema: serverAddressesSchema };
}

export function postProof(body: ProofRequest): Endpoint<{ proof: string }> {
  return { method: "POST", path: "/api/auth/proof", body, schema: proofResponseSchema };
}

export function getAccount(): Endpoint<Accounts.User> {
  return { method: "GET", path: "/api/account", schema: userSchema };
}

export function postLogin(body: Accounts.LoginRequest): Endpoint<Accounts.LoginResponse> {
  return { method: "POST", path: "/api/auth/login", body, schema: loginResponseSchema, isRepeatable: true };
}

export function postLogout(): Endpoint {
  return { method: "POST", path: "/api/auth/logout", schema: ANY_BODY, isRepeatable: true };
}

export function putPassword(body: Accounts.ChangePasswordRequest): Endpoint {
  return { method: "PUT", path: "/api/account/password", body, schema: ANY_BODY, isRepeatable: false };
}

export function postPasswordCheck(body: Accounts.PasswordCheck): Endpoint {
  return { method: "POST", path: "/api/account/password-check", body, schema: ANY_BODY };
}

export function postDeviceCode(deviceName: string): Endpoint<Accounts.DeviceCode> {
  return { method: "POST", path: "/api/auth/device-codes", body: { deviceName }, schema: deviceCodeSchema };
}

export function pollDeviceCode(secret: string): Endpoint<{ login: Accounts.LoginResponse | null }> {
  const body = { secret };
  return { method: "POST", path: "/api/auth/device-codes/poll", body, schema: deviceCodeStatusSchema };
}

export function approveDeviceCode(body: Accounts.DeviceCodeApproval): Endpoint {
  return { method: "POST", path: "/api/auth/device-codes/approve", body, schema: ANY_BODY };
}

export function postManagementLink(page?: ManagementPage): Endpoint<{ url: string }> {
  return {
    method: "POST",
    path: "/api/admin/management-links",
    body: { page },
    schema: managementLinkSchema,
  };
}
