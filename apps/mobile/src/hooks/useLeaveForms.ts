import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { RouteName, RouteParams } from '../navigation/routes';

type LeaveFor = <Name extends RouteName>(name: Name, params: RouteParams[Name]) => void;

/** Opens a screen straight above the home, so that Back cannot return to a form that is done with. */
export function useLeaveForms(): LeaveFor {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (name, params) => {
    const formIsOpen = navigation.getState()?.routes.some((route) => route.key === key);
    if (!formIsOpen) return;
    Keyboard.dismiss();
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), { name, params }];
      return CommonActions.reset({ ...state, routes, index: 1 });
    });
  };
}
