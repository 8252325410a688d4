"""Chat without a model server: look-ups over the fields and the text of the capture."""

from inkhop_api.chat.schemas import ChatRequest


class BuiltinChatEngine:
    async def answer_question(self, request: ChatRequest) -> str:
        for name, value in request.fields.items():
            if isinstance(value, str) and name.lower() in request.question.lower():
                return f"The {name} is {value}."
        return "I can't find that in this capture."
