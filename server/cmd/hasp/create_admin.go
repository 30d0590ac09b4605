package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/getkin/kin-openapi/openapi3"

	"hasp/server/api"
	"hasp/server/internal/app"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
	"hasp/server/migrations"
)

func runCreateAdmin(ctx context.Context, args []string, stdin io.Reader) error {
	input, err := readAdminInput(args, stdin)
	if err != nil {
		return err
	}
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	if err := migrations.Apply(config.DatabaseURL); err != nil {
		return err
	}
	db, err := store.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()

	dependencies := app.NewDependencies()
	created, err := user.NewService(db, dependencies.Now, dependencies.Hasher).CreateAdministrator(ctx, input)
	if err != nil {
		return err
	}
	fmt.Printf("Created administrator %s <%s>\n", created.Name, created.Email)
	return nil
}

func readAdminInput(args []string, stdin io.Reader) (api.UserInput, error) {
	var input api.UserInput
	flags := flag.NewFlagSet("create-admin", flag.ContinueOnError)
	flags.SetOutput(io.Discard) // main prints the error or the usage.
	flags.StringVar(&input.Email, "email", "", "e-mail address")
	flags.StringVar(&input.Name, "name", "", "full name")
	if err := flags.Parse(args); err != nil {
		return input, err
	}
	if input.Email == "" || input.Name == "" || flags.NArg() > 0 {
		return input, errors.New(`create-admin takes exactly --email EMAIL and --name "FULL NAME"`)
	}

	fmt.Fprintln(os.Stderr, "Reading the password from standard input.")
	line, err := bufio.NewReader(stdin).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return input, fmt.Errorf("read password: %w", err)
	}
	input.Password = new(strings.TrimRight(line, "\r\n"))

	return input, errors.Join(
		validateValue("--email", input.Email, "EmailAddress"),
		validateValue("--name", input.Name, "Name"),
		validateValue("password", *input.Password, "NewPassword"),
	)
}

// validateValue applies a schema of openapi.yaml, so that the command accepts what the API accepts.
func validateValue(label, value, schemaName string) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	err = spec.Components.Schemas[schemaName].Value.VisitJSON(value)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// Unlike Error(), Reason does not contain the value.
		return fmt.Errorf("invalid %s: %s", label, schemaError.Reason)
	}
	return err
}
