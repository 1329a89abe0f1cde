import {useState} from 'react';
import {Keyboard} from 'react-native';

import type {Coordinate} from '../../domain/geo';
import {usePlacesQuery} from '../../queries/routing';
import type {Schemas} from '../../services/api/schemas';

export interface PlaceSuggestions {
  text: string;
  places: Schemas['Place'][];
  /** Empties `places` until the text changes. */
  dismissPlaces(): void;
}

export function usePlaceSuggestions(text: string, center: Coordinate | null): PlaceSuggestions {
  const places = usePlacesQuery(text, center).data ?? [];
  const [dismissedText, setDismissedText] = useState<string | null>(null);
  if (dismissedText !== null && dismissedText !== text) {
    setDismissedText(null);
  }
  return {
    text,
    places: dismissedText === text ? [] : places,
    dismissPlaces: () => {
      Keyboard.dismiss();
      setDismissedText(text);
    },
  };
}
