import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';

interface ListGroupProps extends ViewProps {
  title?: string;
  footnote?: string;
}

/** An inset grouped list with a divider between its direct children. */
export function ListGroup({
  title,
  footnote,
  children,
  style,
  ...cardProps
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title ? <SectionHeader title={title} /> : null}
      <Card isPadded={false} {...cardProps}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
