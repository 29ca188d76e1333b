import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/metrics';

/**
 * A card with an optional title and action.
 *
 * @param {boolean} [props.isList] Lays the children out edge to edge, with dividers between them.
 */
export function SectionCard({ title, action, isList, children }) {
  return (
    <Card isPadded={false}>
      {title ? (
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {isList ? (
        Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {(Boolean(title) || index > 0) && <Divider bold />}
            {child}
          </Fragment>
        ))
      ) : (
        <View style={[styles.body, title && styles.bodyBelowTitle]}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    // With large text, the action moves below the title.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  body: { padding: spacing.lg, gap: spacing.md },
  bodyBelowTitle: { paddingTop: 0 },
});
