import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { Preview } from './preview/Preview';

// The bottom sheet's input calls this on blur, and react-native-web has it only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

registerRootComponent(Preview);
