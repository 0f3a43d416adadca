import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSearch} from '../../hooks/team/useSearch.js';
import {useProjects} from '../../hooks/useProjects.js';
import {Button, EmptyState, SearchBar, Section, Skeleton, Stack} from '../index.js';
import NoMatches from './NoMatches.jsx';
import ProjectCard from './ProjectCard.jsx';

const CARDS_PER_PAGE = 20;

const readOnlyLast = (a, b) => a.removed - b.removed;

/** Without `onCreate` it lists only what an account that lost its certification still holds. */
const ProjectList = ({onCreate}) => {
  const {t} = useTranslation();
  const {projects, loaded} = useProjects();
  const {found, searchable, searchBar} = useSearch(
    useMemo(() => [...projects].sort(readOnlyLast), [projects]),
  );
  const [limit, setLimit] = useState(CARDS_PER_PAGE);

  if (!onCreate && projects.length === 0) return null;
  if (!loaded) return <Skeleton rows={2} />;
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="map"
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
        action={{label: t('projects.new'), icon: 'add', onPress: onCreate}}
      />
    );
  }

  return (
    <Section
      title={t('projects.yours')}
      action={
        onCreate && (
          <Button variant="ghost" icon="add" title={t('projects.new')} onPress={onCreate} />
        )
      }>
      <Stack>
        {searchable ? <SearchBar {...searchBar} /> : null}
        {found.slice(0, limit).map((project) => (
          <ProjectCard key={project.id} project={project} />
        ))}
        {found.length === 0 ? <NoMatches /> : null}
        {found.length > limit ? (
          <Button
            variant="tinted"
            title={t('common.more')}
            onPress={() => setLimit(limit + CARDS_PER_PAGE)}
          />
        ) : null}
      </Stack>
    </Section>
  );
};

export default ProjectList;
