// Every screen and its parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  JoinCodeResponse,
  OutingResponse,
} from '../services/api/generatedApi';

export type TabRouteParams = {
  Errands: undefined;
  Family: { circleId?: string } | undefined;
  Home: undefined;
  Chats: undefined;
};

export type RootRouteParams = {
  AccountSettings: undefined;
  ActiveShares: undefined;
  AddChild: { circleId: string };
  Approvals: undefined;
  ChildCode: {
    childName: string;
    joinCode: JoinCodeResponse;
    approvalKind: 'child_account' | 'child_device';
  };
  ChildContacts: { childId: string; childName: string };
  ChildSignIn: undefined;
  Contacts: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Devices: undefined;
  EditOuting: { outing: OutingResponse };
  EditProfile: undefined;
  EnterCode: { code?: string } | undefined;
  NewErrand: undefined;
  Guidance: undefined;
  NewOuting: undefined;
  Outing: { outingId: string };
  PendingApproval: undefined;
  Permissions: undefined;
  ProfileSetup: undefined;
  SavedDestination: undefined;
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
