import { z } from "zod";
import { emailSchema, idSchema, passwordSchema, verificationCodeSchema } from "./fields";

export const codeRequestSchema = z.object({ email: emailSchema });

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password.").max(256, "Use at most 256 characters."),
});

/** The body of both `POST /auth/register` and `POST /auth/reset`. */
export const newPasswordRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  code: verificationCodeSchema,
});

/** The response of `POST /auth/apple/nonce`. */
export const appleNonceResponseSchema = z.object({ nonce: z.string() });

export const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  authorizationCode: z.string().min(1).max(1024),
  nonce: z.string().min(1).max(256),
});

export const tokenResponseSchema = z.object({ token: z.string(), userId: idSchema });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type NewPasswordRequest = z.infer<typeof newPasswordRequestSchema>;
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
