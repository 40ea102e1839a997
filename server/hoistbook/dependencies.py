from typing import Annotated

from fastapi import Depends, Request

from hoistbook.context import ServerContext


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]
