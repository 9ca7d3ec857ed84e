import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenProps, StackRoutes } from './routes';

/** The screen of each of a feature's routes. A route without a screen is a type error. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
