import type { ReactNode } from "react";
import { SignInScreen } from "../features/accounts/sign-in/sign-in-screen";
import { TelevisionSignInScreen } from "../features/accounts/television/television-sign-in-screen";
import { usePlatform } from "../platform/context";

export default function SignInRoute(): ReactNode {
  return usePlatform().isTelevision ? <TelevisionSignInScreen /> : <SignInScreen />;
}
