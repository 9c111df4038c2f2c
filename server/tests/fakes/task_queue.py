from vanloom.task_queue import TaskName


class FakeTaskQueue:
    def __init__(self) -> None:
        self.task_names: list[TaskName] = []

    def submit(self, task_name: TaskName) -> None:
        self.task_names.append(task_name)

    def close(self) -> None:
        pass
