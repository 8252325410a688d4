"""Rewrites a PP-OCRv4 graph into equivalent operators that ONNX Runtime fuses into convolutions.

The exported graphs spell out each activation and each learnable affine block as element-wise
operators, which cost as much time as the convolutions themselves.
"""

from onnx import ModelProto, NodeProto, TensorProto, helper, numpy_helper

# x * clip(x + 3, 0, 6) / 6
HARD_SWISH_OPERATORS = ["Add", "Clip", "Mul", "Div"]
# scale * x + offset
AFFINE_OPERATORS = ["Mul", "Add"]


def fuse_operators(model: ModelProto) -> None:
    """Rewrite `model` in place."""
    constant_nodes = [node for node in model.graph.node if node.op_type == "Constant"]
    constants = {node.output[0]: node.attribute[0].t for node in constant_nodes}
    nodes: list[NodeProto] = []
    for node in model.graph.node:
        if node.op_type == "Constant":
            continue
        nodes.append(node)
        if _ends_with(nodes, HARD_SWISH_OPERATORS):
            nodes[-4:] = _build_hard_swish(nodes[-4].input[0], node.output[0])
        elif _ends_with(nodes, AFFINE_OPERATORS) and nodes[-2].input[0] in constants:
            convolution = next(node for node in reversed(nodes) if node.op_type == "Conv")
            channel_count = constants[convolution.input[1]].dims[0]
            nodes[-2:] = _build_batch_normalization(nodes[-2], node, constants, channel_count)
    used_names = {name for node in nodes for name in node.input}
    model.graph.ClearField("node")
    model.graph.node.extend(node for node in constant_nodes if node.output[0] in used_names)
    model.graph.node.extend(nodes)


def _ends_with(nodes: list[NodeProto], operators: list[str]) -> bool:
    return [node.op_type for node in nodes[-len(operators) :]] == operators


def _build_hard_swish(input_name: str, output_name: str) -> list[NodeProto]:
    gate_name = f"{output_name}.gate"
    return [
        helper.make_node("HardSigmoid", [input_name], [gate_name], alpha=1 / 6, beta=0.5),
        helper.make_node("Mul", [input_name, gate_name], [output_name]),
    ]


def _build_batch_normalization(
    multiply: NodeProto, add: NodeProto, constants: dict[str, TensorProto], channel_count: int
) -> list[NodeProto]:
    """Return the nodes of a BatchNormalization that computes `add` of `multiply`."""
    scale_name, input_name = multiply.input
    parameters = {
        f"{add.output[0]}.scale": numpy_helper.to_array(constants[scale_name]).item(),
        f"{add.output[0]}.offset": numpy_helper.to_array(constants[add.input[1]]).item(),
        f"{add.output[0]}.mean": 0,
        f"{add.output[0]}.variance": 1,
    }
    nodes = [
        helper.make_node("Constant", [], [name], value_floats=[float(value)] * channel_count)
        for name, value in parameters.items()
    ]
    inputs = [input_name, *parameters]
    return [*nodes, helper.make_node("BatchNormalization", inputs, add.output, epsilon=0.0)]
