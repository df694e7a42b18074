// The stack of screens. Each phase of the session has its own set.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { ChildSignInScreen } from '../screens/auth/ChildSignInScreen';
import { PendingApprovalScreen } from '../screens/auth/PendingApprovalScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import { AddChildScreen } from '../screens/children/AddChildScreen';
import { ChildCodeScreen } from '../screens/children/ChildCodeScreen';
import { ChildContactsScreen } from '../screens/children/ChildContactsScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { EnterCodeScreen } from '../screens/contacts/EnterCodeScreen';
import { SavedDestinationScreen } from '../screens/destinations/SavedDestinationScreen';
import { NewErrandScreen } from '../screens/errands/NewErrandScreen';
import { GuidanceScreen } from '../screens/guidance/GuidanceScreen';
import { EditOutingScreen } from '../screens/outings/EditOutingScreen';
import { NewOutingScreen } from '../screens/outings/NewOutingScreen';
import { OutingScreen } from '../screens/outings/OutingScreen';
import { AccountSettingsScreen } from '../screens/settings/AccountSettingsScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { ActiveSharesScreen } from '../screens/sharing/ActiveSharesScreen';
import { SosAlertScreen } from '../screens/sos/SosAlertScreen';
import { SosDeliveryCheckScreen } from '../screens/sos/SosDeliveryCheckScreen';
import { SosScreen } from '../screens/sos/SosScreen';
import { TransitTripScreen } from '../screens/transit/TransitTripScreen';
import type { SessionPhase } from '../store/session/sessionSelectors';
import { MainTabs } from './MainTabs';
import type { RootRouteParams } from './routeParams';

interface RootNavigatorProps {
  phase: SessionPhase;
}

const Stack = createNativeStackNavigator<RootRouteParams>();

export function RootNavigator({ phase }: RootNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="ChildSignIn" component={ChildSignInScreen} />
        </>
      )}
      {phase === 'profileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {phase === 'pendingApproval' && (
        <Stack.Screen
          name="PendingApproval"
          component={PendingApprovalScreen}
        />
      )}
      {phase === 'active' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="AccountSettings"
            component={AccountSettingsScreen}
          />
          <Stack.Screen name="ActiveShares" component={ActiveSharesScreen} />
          <Stack.Screen name="AddChild" component={AddChildScreen} />
          <Stack.Screen name="Approvals" component={ApprovalsScreen} />
          <Stack.Screen name="ChildCode" component={ChildCodeScreen} />
          <Stack.Screen name="ChildContacts" component={ChildContactsScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="EditOuting" component={EditOutingScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="EnterCode"
            component={EnterCodeScreen}
            getId={({ params }) => params?.code}
          />
          <Stack.Screen name="NewErrand" component={NewErrandScreen} />
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
          <Stack.Screen name="NewOuting" component={NewOutingScreen} />
          <Stack.Screen
            name="Outing"
            component={OutingScreen}
            getId={({ params }) => params.outingId}
          />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen
            name="SavedDestination"
            component={SavedDestinationScreen}
          />
          <Stack.Screen
            name="Sos"
            component={SosScreen}
            // On iOS, a finger that drifts during the hold would swipe back.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="SosAlert"
            component={SosAlertScreen}
            getId={({ params }) => params.sosId}
          />
          <Stack.Screen
            name="SosDeliveryCheck"
            component={SosDeliveryCheckScreen}
          />
          <Stack.Screen name="TransitTrip" component={TransitTripScreen} />
          <Stack.Screen
            name="Thread"
            component={ThreadScreen}
            getId={({ params }) => params.conversationId}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
