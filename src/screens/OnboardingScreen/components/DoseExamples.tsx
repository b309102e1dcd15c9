import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DoseMark } from '../../../components/DoseList/DoseMark';
import { DoseSummary } from '../../../components/DoseList/DoseSummary';
import { createExampleDoses } from '../exampleDoses';

export function DoseExamples(): ReactElement {
  return (
    <>
      {createExampleDoses().map((dose) => (
        <Card key={dose.id} aria-hidden style={styles.card}>
          <DoseSummary dose={dose} />
          <DoseMark dose={dose} canTake />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
