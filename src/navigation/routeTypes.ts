import type { NavigatorScreenParams } from '@react-navigation/native';

import type { MainRole } from '@/engine/project/partChoice.schema';

export type ProjectParams = { projectId: string };

export type TabParamList = {
  Builds: undefined;
  Orders: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Quiz: undefined;
  EditAnswers: ProjectParams;
  ProjectHub: ProjectParams;
  RenameProject: ProjectParams;
  Configurator: ProjectParams;
  /** Without `applianceId`, the form adds a custom appliance. */
  ApplianceForm: ProjectParams & { applianceId?: string };
  Results: ProjectParams;
  ChoosePart: ProjectParams & { role: MainRole };
  OwnedPart: ProjectParams & { role: MainRole };
  Forecast: ProjectParams;
  VanLayout: ProjectParams & { initialTab?: 'floorPlan' | 'lengths' };
  CableLength: ProjectParams & { runId: string };
  ShoppingList: ProjectParams;
  AddPart: ProjectParams;
  CartLine: ProjectParams & { sku: string };
  Checkout: ProjectParams & { kitOnly?: boolean };
  OrderDetail: { orderId: string };
  Schematic: ProjectParams & { cableId?: string };
  FittingGuide: ProjectParams;
};

declare global {
  // React Navigation types `useNavigation` through this namespace, so features need no import.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
