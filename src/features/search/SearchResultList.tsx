import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../commands/useDatabaseQuery';
import { searchRecords, type SearchMatches } from '../../database/search';
import { truncateCodePoints } from '../../domain/text';
import { useTranslation } from '../../i18n/I18nProvider';
import { useServices } from '../../services/ServicesProvider';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { AssignmentRow } from '../assignments/AssignmentRow';
import { CourseResultRow, PlanResultRow } from './ResultRows';

const MAX_QUOTED_QUERY_LENGTH = 60;

type ResultSectionProps<Item> = {
  title: string;
  matches: SearchMatches<Item>;
  renderItem: (item: Item) => ReactElement;
};

function ResultSection<Item>({ title, matches, renderItem }: ResultSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const count = matches.items.length;
  if (count === 0) return null;
  return (
    <Section title={title} detail={matches.hasMore ? t('search.bestMatches', { count }) : count}>
      <Card>{matches.items.map(renderItem)}</Card>
    </Section>
  );
}

export function SearchResultList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const results = useDatabaseQuery(['search', query], (database) => searchRecords(database, query, clock.getNow()));

  if (results === null) {
    return <EmptyState icon={Search} title={t('search.emptyTitle')} message={t('search.emptyMessage')} />;
  }
  if (Object.values(results).every(({ items }) => items.length === 0)) {
    return (
      <EmptyState
        icon={SearchX}
        tint="neutral"
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage', { query: truncateCodePoints(query.trim(), MAX_QUOTED_QUERY_LENGTH) })}
      />
    );
  }
  return (
    <>
      <ResultSection
        title={t('search.courses')}
        matches={results.courses}
        renderItem={(course) => <CourseResultRow key={course.id} course={course} />}
      />
      <ResultSection
        title={t('search.assignments')}
        matches={results.assignments}
        renderItem={(assignment) => <AssignmentRow key={assignment.id} assignment={assignment} />}
      />
      <ResultSection
        title={t('search.plans')}
        matches={results.plans}
        renderItem={(plan) => <PlanResultRow key={plan.id} plan={plan} />}
      />
    </>
  );
}
