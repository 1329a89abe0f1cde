import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';

interface QuestionRowProps {
  icon: IconName;
  question: string;
  /** The answer, shown while the row is expanded. */
  children: ReactNode;
}

export function QuestionRow({icon, question, children}: QuestionRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap={12} style={styles.answer}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: {paddingBottom: 16},
});
