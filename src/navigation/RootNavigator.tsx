import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/screens/VerifyCodeScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { CheckoutScreen } from '@/features/checkout/screens/CheckoutScreen';
import { ApplianceFormScreen } from '@/features/configurator/screens/ApplianceFormScreen';
import { ConfiguratorScreen } from '@/features/configurator/screens/ConfiguratorScreen';
import { FittingGuideScreen } from '@/features/fitting/screens/FittingGuideScreen';
import { ForecastScreen } from '@/features/forecast/screens/ForecastScreen';
import { OrderDetailScreen } from '@/features/orders/screens/OrderDetailScreen';
import { ChoosePartScreen } from '@/features/parts/screens/ChoosePartScreen';
import { OwnedPartScreen } from '@/features/parts/screens/OwnedPartScreen';
import { ProjectHubScreen } from '@/features/projects/screens/ProjectHubScreen';
import { RenameProjectScreen } from '@/features/projects/screens/RenameProjectScreen';
import { EditAnswersScreen } from '@/features/quiz/screens/EditAnswersScreen';
import { QuizScreen } from '@/features/quiz/screens/QuizScreen';
import { ResultsScreen } from '@/features/results/screens/ResultsScreen';
import { SchematicScreen } from '@/features/schematic/screens/SchematicScreen';
import { AddPartScreen } from '@/features/shopping/screens/AddPartScreen';
import { CartLineScreen } from '@/features/shopping/screens/CartLineScreen';
import { ShoppingListScreen } from '@/features/shopping/screens/ShoppingListScreen';
import { CableLengthScreen } from '@/features/vanLayout/screens/CableLengthScreen';
import { VanLayoutScreen } from '@/features/vanLayout/screens/VanLayoutScreen';
import { useSessionStore } from '@/stores/sessionStore';

import { withParams, withProject } from './routeAdapters';
import type { RootStackParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26, a rightward drag anywhere pops the screen. These screens keep the edge swipe only. */
const CANVAS_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const EditAnswersRoute = withProject(EditAnswersScreen);
const ProjectHubRoute = withProject(ProjectHubScreen);
const ConfiguratorRoute = withProject(ConfiguratorScreen);
const ResultsRoute = withProject(ResultsScreen);
const ForecastRoute = withProject(ForecastScreen);
const VanLayoutRoute = withProject(VanLayoutScreen);
const ShoppingListRoute = withProject(ShoppingListScreen);
const CheckoutRoute = withProject(CheckoutScreen);
const OrderDetailRoute = withParams(OrderDetailScreen);
const SchematicRoute = withProject(SchematicScreen);
const FittingGuideRoute = withProject(FittingGuideScreen);
const VerifyCodeRoute = withParams(VerifyCodeScreen);
const RenameProjectRoute = withProject(RenameProjectScreen);
const ApplianceFormRoute = withProject(ApplianceFormScreen);
const ChoosePartRoute = withProject(ChoosePartScreen);
const OwnedPartRoute = withProject(OwnedPartScreen);
const AddPartRoute = withProject(AddPartScreen);
const CartLineRoute = withProject(CartLineScreen);
const CableLengthRoute = withProject(CableLengthScreen);

export function RootNavigator(): ReactElement {
  const hasSeenWelcome = useSessionStore((state) => state.hasSeenWelcome);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="EditAnswers" component={EditAnswersRoute} />
      <Stack.Screen name="ProjectHub" component={ProjectHubRoute} />
      <Stack.Screen name="Configurator" component={ConfiguratorRoute} />
      <Stack.Screen name="Results" component={ResultsRoute} />
      <Stack.Screen name="Forecast" component={ForecastRoute} />
      <Stack.Screen name="VanLayout" component={VanLayoutRoute} options={CANVAS_SCREEN_OPTIONS} />
      <Stack.Screen name="ShoppingList" component={ShoppingListRoute} />
      <Stack.Screen name="Checkout" component={CheckoutRoute} />
      <Stack.Screen name="OrderDetail" component={OrderDetailRoute} />
      <Stack.Screen name="Schematic" component={SchematicRoute} options={CANVAS_SCREEN_OPTIONS} />
      <Stack.Screen name="FittingGuide" component={FittingGuideRoute} />
      <Stack.Group screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeRoute} />
        <Stack.Screen name="RenameProject" component={RenameProjectRoute} />
        <Stack.Screen name="ApplianceForm" component={ApplianceFormRoute} />
        <Stack.Screen name="ChoosePart" component={ChoosePartRoute} />
        <Stack.Screen name="OwnedPart" component={OwnedPartRoute} />
        <Stack.Screen name="AddPart" component={AddPartRoute} />
        <Stack.Screen name="CartLine" component={CartLineRoute} />
        <Stack.Screen name="CableLength" component={CableLengthRoute} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
