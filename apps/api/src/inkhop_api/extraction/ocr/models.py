"""The PP-OCRv4 networks that the rapidocr wheel bundles, run with ONNX Runtime."""

from functools import cache
from importlib.metadata import distribution

import cv2
import onnx
from cv2.typing import MatLike
from onnxruntime import (
    InferenceSession,
    OrtAllocatorType,
    OrtArenaCfg,
    OrtMemoryInfo,
    OrtMemType,
    SessionOptions,
    create_and_register_allocator,
)

from inkhop_api.extraction.ocr.graph_fusion import fuse_operators

DETECTION_MODEL = "ch_PP-OCRv4_det_mobile.onnx"
RECOGNITION_MODEL = "ch_PP-OCRv4_rec_mobile.onnx"
# One region fragments less than several small ones, and only its used pages become resident.
ARENA_BYTES = 256 * 1024 * 1024


def get_model_path(file_name: str) -> str:
    return str(distribution("rapidocr").locate_file(f"rapidocr/models/{file_name}"))


@cache
def _register_shared_arena() -> None:
    """An arena keeps its peak size. The networks run in turn, so one arena serves both."""
    memory = OrtMemoryInfo("Cpu", OrtAllocatorType.ORT_ARENA_ALLOCATOR, 0, OrtMemType.DEFAULT)
    create_and_register_allocator(memory, OrtArenaCfg({"initial_chunk_size_bytes": ARENA_BYTES}))


def load_model(file_name: str, *, thread_count: int) -> InferenceSession:
    _register_shared_arena()
    options = SessionOptions()
    options.add_session_config_entry("session.use_env_allocators", "1")
    options.intra_op_num_threads = thread_count
    # A memory pattern is cached for each input shape, and almost every input has a new shape.
    options.enable_mem_pattern = False
    # Idle threads would otherwise busy-wait on the cores that the next stage needs.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    model = onnx.load(get_model_path(file_name))
    fuse_operators(model)
    return InferenceSession(model.SerializeToString(), options, ["CPUExecutionProvider"])


def run_model(session: InferenceSession, rgb_pixels: MatLike) -> MatLike:
    """Return the output for one image. The networks take BGR channels scaled to [-1, 1]."""
    batch = cv2.dnn.blobFromImage(rgb_pixels, 1 / 127.5, mean=(127.5,) * 3, swapRB=True)
    output: MatLike = session.run(None, {"x": batch})[0][0]
    return output
