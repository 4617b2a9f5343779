// The package roots require every weight, so each weight is imported by subpath.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';

/** Font assets by family name, for `useFonts`. */
export const fonts = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Fraunces_500Medium };
