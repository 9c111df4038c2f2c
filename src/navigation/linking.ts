import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './routeTypes';

const PROJECT_PATH = 'builds/:projectId';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Gives a deep-linked screen somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      Tabs: { screens: { Builds: 'builds', Orders: 'orders', Account: 'account' } },
      OrderDetail: 'orders/:orderId',
      Quiz: 'quiz',
      ProjectHub: PROJECT_PATH,
      EditAnswers: `${PROJECT_PATH}/answers`,
      RenameProject: `${PROJECT_PATH}/rename`,
      Configurator: `${PROJECT_PATH}/appliances`,
      ApplianceForm: `${PROJECT_PATH}/appliance`,
      Results: `${PROJECT_PATH}/system`,
      Forecast: `${PROJECT_PATH}/forecast`,
      VanLayout: {
        path: `${PROJECT_PATH}/layout`,
        parse: { initialTab: (value) => (value === 'lengths' ? value : 'floorPlan') },
      },
      ShoppingList: `${PROJECT_PATH}/shopping-list`,
      AddPart: `${PROJECT_PATH}/add-part`,
      Checkout: {
        path: `${PROJECT_PATH}/checkout`,
        parse: { kitOnly: (value) => value === 'true' },
      },
      Schematic: `${PROJECT_PATH}/schematic`,
      FittingGuide: `${PROJECT_PATH}/fitting-guide`,
    },
  },
};
