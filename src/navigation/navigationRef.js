import {createNavigationContainerRef} from '@react-navigation/native';

/** Navigates from code that outlives its screen, such as a toast's action. */
export const navigationRef = createNavigationContainerRef();
