import { colors } from '@cutline/design-tokens';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FollowEditor } from './FollowEditor';
import { useFollows } from './follows';
import { TeamCardList } from './TeamCardList';

export function MyTeamsScreen() {
  const navigation = useAppNavigation();
  const follows = useFollows();
  const [isEditing, setIsEditing] = useState(false);
  const hasTeams = follows.length > 0;
  if (isEditing && !hasTeams) setIsEditing(false);

  return (
    <Screen
      isTab
      title="Cutline"
      leading={
        hasTeams && (
          <IconButton
            label={isEditing ? 'Done editing' : 'Edit teams'}
            icon={isEditing ? 'checkmark' : 'create-outline'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
      trailing={
        hasTeams && (
          <IconButton
            label="Add team"
            icon="add"
            color={colors.accent}
            onPress={() => navigation.navigate('AddTeam')}
          />
        )
      }
    >
      {isEditing ? (
        <FollowEditor follows={follows} />
      ) : (
        <TeamCardList follows={follows} onLongPress={() => setIsEditing(true)} />
      )}
    </Screen>
  );
}
