// Every screen and its parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OutingResponse } from '../services/api/generatedApi';

export type TabRouteParams = {
  Home: undefined;
  Chats: undefined;
};

export type RootRouteParams = {
  AccountSettings: undefined;
  Contacts: undefined;
  EditOuting: { outing: OutingResponse };
  EnterCode: { code?: string } | undefined;
  NewOuting: undefined;
  Outing: { outingId: string };
  ProfileSetup: undefined;
  SignIn: undefined;
  SignInCode: { email: string; challengeId: string };
  Sos: undefined;
  SosAlert: { sosId: string };
  SosDeliveryCheck: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  TransitTrip: undefined;
  Thread: { conversationId: string };
  Welcome: undefined;
};

export type ScreenProps<Name extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types its hooks through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRouteParams {}
  }
}
