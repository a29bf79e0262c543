"""Solves sprints as integer programs with SciPy's HiGHS, independently of the app's solver.

Reads the output of printOrdinarySprints.ts from stdin and writes the optima to the path in argv[1].
"""

import json
import sys

import numpy as np
from scipy.optimize import Bounds, LinearConstraint, milp

BACKLOG = None
TIMEOUT_SECONDS = 6


class NoOptimumError(Exception):
    """HiGHS timed out or failed numerically."""


def to_tenths(amount):
    return round(amount * 10)


def get_max_load(capacity):
    """The largest load below 100.5% of capacity, which rounds to 100%."""
    return max(0, (capacity * 201 - 1) // 200)


def minimize_cost(costs, constraints):
    result = milp(
        costs,
        constraints=constraints,
        integrality=np.ones(len(costs)),
        bounds=Bounds(0, 1),
        options={"mip_rel_gap": 0, "time_limit": TIMEOUT_SECONDS},
    )
    if not result.success:
        raise NoOptimumError(result.message)
    return round(result.fun)


def solve_sprint(sprint):
    """Returns [deferred estimate in tenths, move count], or None if HiGHS proves no optimum."""
    rooms, excesses, tasks = {}, {}, []
    for member in sprint["members"]:
        assigned = [task for task in sprint["tasks"] if task["assigneeId"] == member["id"]]
        movable = [task for task in assigned if task["status"] == "todo"]
        load = sum(to_tenths(task["estimate"]) for task in assigned)
        capacity = to_tenths(member["capacity"])
        if load < capacity:
            rooms[member["id"]] = capacity - load
        elif load > get_max_load(capacity):
            movable_size = sum(to_tenths(task["estimate"]) for task in movable)
            excesses[member["id"]] = min(load - get_max_load(capacity), movable_size)
            tasks += movable
    if not tasks:
        return [0, 0]

    # One binary variable for each pair of a task and a destination.
    moves = [(task, destination) for task in tasks for destination in [*rooms, BACKLOG]]
    sizes = np.array([to_tenths(task["estimate"]) for task, _ in moves])
    constraints = []
    for task in tasks:
        constraints.append(LinearConstraint([int(moved is task) for moved, _ in moves], ub=1))
    for member_id, room in rooms.items():
        is_received = [destination == member_id for _, destination in moves]
        constraints.append(LinearConstraint(sizes * is_received, ub=room))
    for member_id, excess in excesses.items():
        is_released = [task["assigneeId"] == member_id for task, _ in moves]
        constraints.append(LinearConstraint(sizes * is_released, lb=excess))

    deferred_sizes = sizes * [destination is BACKLOG for _, destination in moves]
    try:
        deferred_size = minimize_cost(deferred_sizes, constraints)
        # Sizes are integers, so the extra 0.5 only absorbs the solver's tolerance.
        constraints.append(LinearConstraint(deferred_sizes, ub=deferred_size + 0.5))
        return [deferred_size, minimize_cost(np.ones(len(moves)), constraints)]
    except NoOptimumError:
        return None


if __name__ == "__main__":
    optima = [
        {"profile": group["profile"], "optima": [solve_sprint(one) for one in group["sprints"]]}
        for group in json.load(sys.stdin)
    ]
    with open(sys.argv[1], "w", encoding="utf-8") as output_file:
        json.dump(optima, output_file)
