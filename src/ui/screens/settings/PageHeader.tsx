import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { BabyServicesContext } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';
import { spacing } from '../../theme/metrics';
import { ViewerIndicator } from '../baby/viewers/ViewerIndicator';

/** A header with Back. On a running Baby Device it keeps the viewer indicator in view. */
export function PageHeader({ title }: { title?: string }): ReactElement {
  const navigation = useStackNavigation();
  const isBabyRunning = use(BabyServicesContext) !== null;
  return (
    <>
      <Header title={title} onBack={() => navigation.goBack()} />
      {isBabyRunning && (
        <View style={styles.indicatorRow}>
          <ViewerIndicator style={styles.indicator} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicatorRow: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  indicator: { alignSelf: 'center' },
});
