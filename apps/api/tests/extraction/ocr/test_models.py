import numpy as np
import pytest
from onnxruntime import InferenceSession

from inkhop_api.extraction.image import decode_jpeg
from inkhop_api.extraction.ocr.models import (
    DETECTION_MODEL,
    RECOGNITION_MODEL,
    get_model_path,
    load_model,
    run_model,
)


@pytest.mark.parametrize(
    ("file_name", "input_size"), [(DETECTION_MODEL, (320, 64)), (RECOGNITION_MODEL, (400, 48))]
)
def test_the_fused_network_computes_what_the_bundled_one_does(read_sample, file_name, input_size):
    first_line = decode_jpeg(read_sample("sign.jpg")).crop((180, 630, 1030, 760))
    pixels = np.asarray(first_line.resize(input_size))

    actual = run_model(load_model(file_name, thread_count=1), pixels)

    expected = run_model(InferenceSession(get_model_path(file_name)), pixels)
    np.testing.assert_allclose(actual, expected, atol=1e-3)
