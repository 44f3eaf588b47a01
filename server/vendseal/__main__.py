from vendseal.cli import cli
from vendseal.command_errors import exit_on_expected_error

if __name__ == "__main__":
    with exit_on_expected_error():
        cli(prog_name="python -m vendseal")
