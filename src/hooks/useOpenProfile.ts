import {useNavigation} from '@react-navigation/native';

export function useOpenProfile(personId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('PersonProfile', {personId});
}
