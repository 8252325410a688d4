"""The format of decoded audio: mono, 16-bit samples."""

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 16_000

Samples = NDArray[np.int16]
