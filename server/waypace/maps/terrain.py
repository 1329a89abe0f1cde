from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import map_coordinates

from waypace.tracks.geo import FloatArray


@dataclass(frozen=True)
class TerrainGrid:
    """The part of an SRTM tile around a region. Rows run south to north, and a void is NaN."""

    elevations_m: NDArray[np.float32]
    south_west: FloatArray
    samples_per_degree: FloatArray

    def sample_elevations_m(self, coordinates: FloatArray) -> FloatArray:
        """Interpolate bilinearly. The result is NaN outside the grid and next to a void."""
        positions = (coordinates - self.south_west) * self.samples_per_degree
        elevations_m: FloatArray = map_coordinates(
            self.elevations_m, positions.T, output=np.float64, order=1, cval=np.nan
        )
        return elevations_m
