import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useProjects} from '../../hooks/useProjects.js';
import {useSearch} from '../../hooks/useSearch.js';
import {
  Button,
  EmptyState,
  NoMatches,
  SearchBar,
  Section,
  ShowMore,
  Skeleton,
  Stack,
} from '../index.js';
import ProjectCard from './ProjectCard.jsx';

const readOnlyLast = (a, b) => a.removed - b.removed;

/** Without `onCreate` it lists only what an account that lost its certification still holds. */
const ProjectList = ({onCreate}) => {
  const {t} = useTranslation();
  const {projects, loaded} = useProjects();
  const {found, searchable, searchBar} = useSearch(
    useMemo(() => [...projects].sort(readOnlyLast), [projects]),
  );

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
        <ShowMore
          items={found}
          renderItem={(project) => <ProjectCard key={project.id} project={project} />}
        />
        {found.length === 0 ? <NoMatches /> : null}
      </Stack>
    </Section>
  );
};

export default ProjectList;
