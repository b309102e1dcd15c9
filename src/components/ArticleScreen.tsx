import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { HeroCard } from './HeroCard';
import { PanelScrollView } from './PanelScrollView';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { TopicCard, type TopicCardProps } from './TopicCard';

interface ArticleScreenProps {
  title: string;
  icon: LucideIcon;
  headline: string;
  summary: string;
  topics: readonly TopicCardProps[];
}

/** A screen that is only read: a summary, then one card a topic. */
export function ArticleScreen({
  title,
  icon,
  headline,
  summary,
  topics,
}: ArticleScreenProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      <PanelScrollView tabIndex={0}>
        <HeroCard icon={icon} title={headline} message={summary} />
        {topics.map((topic) => (
          <TopicCard key={topic.title} {...topic} />
        ))}
      </PanelScrollView>
    </Screen>
  );
}
