import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { AddCommunityScreen } from '../screens/AddCommunityScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { CommunityScreen } from '../screens/CommunityScreen';
import { DisplayScreen } from '../screens/DisplayScreen';
import { FilterListScreen } from '../screens/FilterListScreen';
import { FiltersScreen } from '../screens/FiltersScreen';
import { GroupScreen } from '../screens/GroupScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { PostScreen } from '../screens/PostScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { RedditAccessScreen } from '../screens/RedditAccessScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { ShareCommentScreen } from '../screens/ShareCommentScreen';
import { ANIMATION_DURATION_MS } from '../styles/tokens';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A contained modal stays below the app's sheets and toasts on iOS. */
const MEDIA_VIEWER_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
} as const;

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Community" component={CommunityScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="ShareComment" component={ShareCommentScreen} />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen name="AddCommunity" component={AddCommunityScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="Filters" component={FiltersScreen} />
      <Stack.Screen name="FilterList" component={FilterListScreen} />
      <Stack.Screen name="Display" component={DisplayScreen} />
      <Stack.Screen name="RedditAccess" component={RedditAccessScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={MEDIA_VIEWER_OPTIONS}
      />
    </Stack.Navigator>
  );
}
