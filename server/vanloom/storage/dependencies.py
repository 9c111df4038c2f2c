from typing import Annotated

from fastapi import Depends, Request

from vanloom.storage.file_storage import FileStorage


async def get_storage(request: Request) -> FileStorage:
    storage: FileStorage = request.app.state.storage
    return storage


StorageDep = Annotated[FileStorage, Depends(get_storage)]
