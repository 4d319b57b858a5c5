from tests.leave.fixtures import administrator, colleague, leave, leave_type

__all__ = ["administrator", "colleague", "leave", "leave_type"]
