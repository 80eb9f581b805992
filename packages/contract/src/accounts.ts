import { z } from "zod";
import { idSchema, textSchema } from "./common";

export const serverInfoSchema = z.object({
  product: z.literal("mantel"),
  /** Stays the same when the server's address changes. */
  id: idSchema,
  name: z.string(),
  version: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const userSchema = z.object({ id: idSchema, username: z.string(), isAdmin: z.boolean() });
export type User = z.infer<typeof userSchema>;

export const usernameSchema = textSchema
  .trim()
  .min(1, "Enter a username")
  .max(64, "Use at most 64 characters");
export const newPasswordSchema = z
  .string()
  .min(8, "Use at least 8 characters")
  .max(1024, "Use at most 1,024 characters");

export const loginRequestSchema = z.object({
  username: usernameSchema,
  password: z.string().min(1, "Enter a password").max(1024, "Use at most 1,024 characters"),
  deviceName: textSchema.trim().max(100).optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({ token: z.string(), user: userSchema });
export type LoginResponse = z.infer<typeof loginResponseSchema>;

export const createUserRequestSchema = z.object({
  username: usernameSchema,
  password: newPasswordSchema,
  isAdmin: z.boolean().default(false),
  /** Absent or null allows every library. */
  libraryIds: z.array(idSchema).max(1000).nullish(),
});
export type CreateUserRequest = z.infer<typeof createUserRequestSchema>;

export const passwordCheckSchema = loginRequestSchema.pick({ password: true });
export type PasswordCheck = z.infer<typeof passwordCheckSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: loginRequestSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const DEVICE_CODE_LENGTH = 6;

export const deviceCodeRequestSchema = loginRequestSchema.pick({ deviceName: true });

/** A television displays `code` and keeps `secret`, with which it polls for its login. */
export const deviceCodeSchema = z.object({ code: z.string(), secret: z.string() });
export type DeviceCode = z.infer<typeof deviceCodeSchema>;

export const deviceCodePollSchema = z.object({ secret: z.string().max(100) });

/** `login` is null until the code has been approved. */
export const deviceCodeStatusSchema = z.object({ login: loginResponseSchema.nullable() });

export const deviceCodeApprovalSchema = z.object({
  code: z
    .string()
    .max(100)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${DEVICE_CODE_LENGTH}}$`), `Enter the ${DEVICE_CODE_LENGTH} digits on the TV`),
});
export type DeviceCodeApproval = z.infer<typeof deviceCodeApprovalSchema>;
