import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import useSession from '../../../hooks/Account/useSession';
import styles from '../../../styles/Circle/circle.styles';
import { IconButton } from '../../Common';
import MoreSheet from './MoreSheet';

/** Report and Block, for someone else's `post`, `comment`, `review`, `tip`, `thread`, `reply` or `profile`. */
export default function MoreMenu({ kind, author, id = author.id, onBlocked, style = styles.bylineAction }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isOpen, setOpen] = useState(false);
  if (user?.id === author.id) return null;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`More about ${author.displayName}'s ${kind}`}
        tone="third"
        onPress={() => (user ? setOpen(true) : navigation.navigate(ROUTES.SIGN_IN))}
        style={style}
      />
      {isOpen && <MoreSheet kind={kind} id={id} author={author} onBlocked={onBlocked} onClose={() => setOpen(false)} />}
    </>
  );
}
