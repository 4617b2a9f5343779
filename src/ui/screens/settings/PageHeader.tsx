import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
      {isBabyRunning && <ViewerIndicator style={styles.indicator} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
  },
});
