import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Badge } from '@/components/ui/badge/badge';
import { Banner } from '@/components/ui/banner/banner';
import { Button } from '@/components/ui/button/button';
import { Fact } from '@/components/ui/fact/fact';
import { SidePanel } from '@/components/ui/side-panel/side-panel';
import { formatNumber } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import type { ImportReport } from '@/src/domains/clients/clients.service';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { contactsStyles } from '../contacts.styles';

export function ImportOutcome({ report, onDone }: { report: ImportReport; onDone(): void }): ReactNode {
  const styles = useStyles(contactsStyles);
  const words = useText().contacts.import;
  const region = useAppSelector(selectRegion);
  const { added, merged, skipped } = report;

  return (
    <SidePanel title={words.finished} scrolls={false} footer={<Button label={words.done} onPress={onDone} />}>
      <FlashList
        data={skipped}
        ListHeaderComponent={
          <View style={styles.outcome}>
            <Banner fill={added > 0 ? 'green' : 'brand'} message={words.added(added)} />
            {merged > 0 && <Badge icon="git-merge-outline" label={words.merged(merged)} />}
            {skipped.length > 0 && (
              <AppText role="heading" variant="strong">
                {words.skipped(skipped.length)}
              </AppText>
            )}
          </View>
        }
        renderItem={({ item: { name, reason, numbers } }) => (
          <View style={styles.listTop}>
            <Fact
              icon="alert-circle-outline"
              label={words.reasons[reason]}
              value={[name || words.unnamed, ...numbers.map((number) => formatNumber(number, region))].join(
                ' · ',
              )}
            />
          </View>
        )}
      />
    </SidePanel>
  );
}
